import Share from 'react-native-share';
import { shareFile } from '../../device/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { fileName: 'a.csv', uri: 'file:///cache/exports/a.csv' };

test('the share sheet gets the URI and the MIME type of the file', async () => {
  await shareFile(FILE, { mimeType: 'text/csv' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: FILE.uri, type: 'text/csv' }),
  );
});

test('a cancelled share resolves', async () => {
  Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });

  await expect(
    shareFile(FILE, { mimeType: 'text/csv' }),
  ).resolves.toBeUndefined();
});

test('a share sheet that cannot open rejects', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(shareFile(FILE, { mimeType: 'text/csv' })).rejects.toThrow(
    'not_available',
  );
});
