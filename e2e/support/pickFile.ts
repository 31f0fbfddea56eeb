import {getButton} from './actions';

export async function pickFile(page, content, name = 'season.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose a file|Elegir un archivo)$/).click();
  await (
    await fileChooser
  ).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
}
