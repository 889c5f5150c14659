export {
  Chips,
  ChipsField,
  ChoiceField,
  SelectField,
  SwitchField
} from './choices'
export { Field } from './Field'
export { Form, FormDialog } from './Form'
export { TextField } from './TextField'
