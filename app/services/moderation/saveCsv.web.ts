import { saveFile } from '../site/saveFile';

export const saveCsv = async (text: string, name: string): Promise<void> => saveFile(new File([text], `${name}.csv`, { type: 'text/csv' }));
