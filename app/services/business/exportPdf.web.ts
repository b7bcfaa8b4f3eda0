export const EXPORT_WAY: 'share' | 'print' = 'print';

// It stays until the next one: phones' browsers return from print() before they have read the page.
let lastFrame: HTMLIFrameElement | undefined;

/** expo-print would print the app's own page here. A blank frame loads no address, so the security policy needs no `frame-src`. */
export async function exportPdf(html: string, name: string): Promise<void> {
  lastFrame?.remove();
  lastFrame = Object.assign(document.createElement('iframe'), { title: name, inert: true });
  Object.assign(lastFrame.style, { position: 'fixed', width: '0', height: '0', border: '0' });
  const page = document.body.appendChild(lastFrame).contentWindow as Window;
  page.document.write(html);
  page.document.close();
  page.print();
}
