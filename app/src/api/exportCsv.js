import { saveFile } from 'platform/saveFile'

/** Downloads (browser) or shares (phone) what one of the `csv` calls answers. */
export const exportCsv = async (name, answer) =>
  saveFile({ name: `${name}.csv`, type: 'text/csv', text: await answer })
