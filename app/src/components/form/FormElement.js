export const FormElement = ({ children }) => children
