export { SubjectTimeline } from './SubjectTimeline'
