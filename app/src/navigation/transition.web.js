import { StackActions } from '@react-navigation/native'

/** In a browser every move is one step of its history. */
export const transitionTo = StackActions.push
