import Plus from 'lucide-react-native/icons/plus'

import { Button } from 'components/ui'

export const AddButton = (props) => <Button edits icon={Plus} {...props} />
