import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import fs from 'node:fs';
import { Platform } from 'react-native';
import { askQuote, invoiceBody, offerService } from '../../../../server/testing/trading';
import { openApp } from '../../../testing/openApp';
import { serverForApp } from '../../../testing/serverForApp';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PDF = Buffer.from('%PDF-1.4\n%âãÏÓ', 'latin1');
const market = serverForApp();

// An open sheet comes before the screen's own footer.
const press = async name => fireEvent.press((await screen.findAllByRole('button', { name, disabled: false }))[0]);
const lastHtml = () => printToFileAsync.mock.lastCall[0].html;

async function openInvoice() {
  const seller = await market.seller({ name: 'Chez Zoé & Fils' });
  const lines = Array.from({ length: 60 }, (_, index) => ({ label: `Pièce n° ${index + 1}`, qty: 2, unitMinor: 150 }));
  const { id } = await seller.post('/invoices', { customerName: '<b>Test</b>', currency: 'USD', lines });
  await openApp({ as: seller, path: `/my/invoices/${id}` });
}

beforeEach(() => {
  shareAsync.mockReset();
  // As in Expo Go, the printed file is out of the app's reach.
  printToFileAsync.mockReset().mockImplementation(async ({ base64 }) => ({
    uri: 'file:///elsewhere/printed.pdf',
    base64: base64 ? PDF.toString('base64') : undefined,
  }));
});

test(`${Platform.OS} shares the invoice, then its receipt, as A4 PDFs named by their numbers`, async () => {
  await (await market.moderator()).put('/moderation/exchange-rate', { cdfPerUsd: 2000 });
  await openInvoice();
  await screen.findAllByText(/^≈\s360,000\sFC$/);
  expect(screen.getAllByText('2 × $1.50 (≈ 3,000 FC)')).toHaveLength(60);
  await press('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(shareAsync.mock.lastCall).toEqual([
    expect.stringMatching(/\/INV-0001\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  ]);
  expect(fs.readFileSync(new URL(shareAsync.mock.lastCall[0]))).toEqual(PDF);
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  for (const part of ['Chez Zoé &amp; Fils', '&lt;b&gt;Test&lt;/b&gt;', 'Pièce n° 60', '$180']) expect(lastHtml()).toContain(part);
  expect(lastHtml()).toMatch(/\$180<p class="quiet">≈\s360,000\sFC.*rate on .*\d{4}: \$1 = 2,000\sFC/s);

  await press('Record payment');
  fireEvent.changeText(screen.getByLabelText('Amount'), '50');
  await press('Save');
  await screen.findByText('Receipt REC-0001');
  await press('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(shareAsync.mock.lastCall[0]).toMatch(/\/REC-0001\.pdf$/);
  expect(lastHtml()).toMatch(/Amount received.*\$50.*Still due.*\$130/);
  await screen.findByText('$50 (≈ 100,000 FC)', { includeHiddenElements: true });
});

test('says so when the PDF cannot be made, and shares it at the next try', async () => {
  await openInvoice();
  printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await press('Share PDF');
  await screen.findByText('The PDF could not be made. Try again.');
  expect(shareAsync).not.toHaveBeenCalled();
  await press('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});

test('a void receipt and a cancelled invoice are marked on their PDFs, and another invoice starts from the wrong one', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const { id: requestId } = await askQuote(buyer, await offerService(seller));
  const { id } = await seller.post('/invoices', invoiceBody(50_000_000, { requestId }));
  await openApp({ as: seller, path: `/my/invoices/${id}` });
  async function annul(action, note) {
    await press(action);
    fireEvent.changeText(screen.getByLabelText('Reason'), note);
    fireEvent.press(screen.getAllByRole('button', { name: action }).at(-1));
    await screen.findByText(note);
    shareAsync.mockClear();
    await press('Share PDF');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  }

  await press('Record payment');
  fireEvent.changeText(screen.getByLabelText('Payer’s name'), 'Papa Léon');
  await press('Save');
  await annul('Void payment', 'Un <zéro> de trop');
  expect(lastHtml()).toMatch(/<h1>Void<.*Un &lt;zéro&gt; de trop.*REC-0001.*Papa Léon/s);
  await press('Close');
  await annul('Cancel invoice', 'Mauvais prix');
  expect(lastHtml()).toMatch(/<h1>Cancelled<.*Mauvais prix.*INV-0001/s);

  await press('Issue another invoice');
  fireEvent.changeText(await screen.findByLabelText('Unit price, line 1'), '50 000');
  await press('Issue invoice');
  await screen.findByText('Invoice INV-0002');
  expect((await seller.get('/invoices')).items[0]).toMatchObject({ requestId, totalMinor: 5_000_000 });
  expect((await seller.get(`/invoices/${id}`)).replaceable).toBe(false);
});
