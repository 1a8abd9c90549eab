import { screen, waitFor } from '@testing-library/react-native';
import { buildChild, buildTransaction } from '../../../testing/builders';
import { renderTab } from '../../../testing/renderTab';
import { pressButton } from '../../../testing/userActions';

const maya = buildChild();
const ONE_BONUS = { children: [maya], transactions: [buildTransaction(maya)] };

it('shares the ledger as a dated CSV file', async () => {
  const { services } = await renderTab('Settings', ONE_BONUS);

  await pressButton(/^Export history/);

  expect(await screen.findByText('File made with 1 entry')).toBeOnTheScreen();
  expect(services.shareFile).toHaveBeenCalledWith({
    fileName: 'tallyberry-2027-01-06.csv',
    mimeType: 'text/csv',
    contents: expect.stringContaining('2027-01-06,Maya,Bonus,Helped Grandma,5,') as unknown,
  });
});

it('shares nothing when the ledger is empty', async () => {
  const { services } = await renderTab('Settings');

  await pressButton(/^Export history/);

  expect(await screen.findByText(/^Nothing to export yet/)).toBeOnTheScreen();
  expect(services.shareFile).not.toHaveBeenCalled();
});

it('is disabled until the share sheet closes', async () => {
  const { services } = await renderTab('Settings', ONE_BONUS);
  const closeShareSheet = jest.fn();
  services.shareFile.mockReturnValue(new Promise((resolve) => closeShareSheet.mockImplementation(resolve)));
  await pressButton(/^Export history/);
  await screen.findByText('Preparing your file… 100%');
  const row = screen.getByRole('button', { name: /^Export history/ });
  expect(row).toBeDisabled();

  closeShareSheet();

  await waitFor(() => expect(row).toBeEnabled());
});

it('reports a failure and succeeds on the next try', async () => {
  const { services } = await renderTab('Settings', ONE_BONUS);
  services.shareFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton(/^Export history/);
  await screen.findByText(/^The export didn't work/);

  await pressButton(/^Export history/);

  expect(await screen.findByText('File made with 1 entry')).toBeOnTheScreen();
});
