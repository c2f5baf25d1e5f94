import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { NativeModules } from 'react-native';
import Share from 'react-native-share';
import { deviceFiles } from './deviceFiles';

// Only the native half of react-native-fs is mocked, so its own UTF-8 code runs.
jest.mock('react-native-fs', () => {
  require('react-native').NativeModules.RNFSManager = {
    RNFSCachesDirectoryPath: '/cache',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    ...Object.fromEntries(
      ['mkdir', 'writeFile', 'readFile', 'stat', 'exists', 'unlink'].map(name => [name, jest.fn()]),
    ),
  };
  return jest.requireActual('react-native-fs');
});
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const nativeFs = NativeModules.RNFSManager;
const createError = code => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.clearAllMocks();
  ['mkdir', 'writeFile', 'unlink'].forEach(name => nativeFs[name].mockResolvedValue());
  nativeFs.stat.mockResolvedValue({ size: 10 });
  nativeFs.readFile.mockResolvedValue(Buffer.from('Büro').toString('base64'));
  pick.mockResolvedValue([{ uri: 'content://1', name: 'hours.csv', size: 10 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///my%20cache/import' }]);
});

describe('export', () => {
  test('text is written to the cache as UTF-8, with its byte-order mark', async () => {
    expect(await deviceFiles.writeExportFile('a.csv', '\uFEFF😀')).toBe(
      'file:///cache/exports/a.csv',
    );
    expect(nativeFs.writeFile.mock.lastCall[1]).toBe(Buffer.from('\uFEFF😀').toString('base64'));
  });

  test('the synchronous error for a lone surrogate becomes a rejection', async () => {
    await expect(deviceFiles.writeExportFile('a.csv', '\uD83D')).rejects.toThrow(/surrogate/);
  });

  test('sharing does not treat a dismissal as a failure', async () => {
    await deviceFiles.shareFile('file:///a.csv', 'text/csv');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///a.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test.each([
    [true, [['/cache/exports']]],
    [false, []],
  ])('with exists=%s the clean-up unlinks %j', async (exists, expectedCalls) => {
    nativeFs.exists.mockResolvedValue(exists);
    await deviceFiles.removeExportFiles();
    expect(nativeFs.unlink.mock.calls).toEqual(expectedCalls);
  });
});

describe('picking', () => {
  test('the file is read from its decoded path', async () => {
    expect(await deviceFiles.pickTextFile(100)).toEqual({
      status: 'picked',
      name: 'hours.csv',
      text: 'Büro',
    });
    expect(nativeFs.readFile).toHaveBeenCalledWith('/my cache/import');
  });

  test('cancelling is not an error', async () => {
    pick.mockRejectedValue(createError('OPERATION_CANCELED'));
    expect(await deviceFiles.pickTextFile(100)).toEqual({ status: 'cancelled' });
  });

  test('an oversized file is not copied', async () => {
    expect(await deviceFiles.pickTextFile(9)).toEqual({ status: 'too-large' });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('an oversized file of unreported size is not read', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: null, size: null }]);
    expect(await deviceFiles.pickTextFile(9)).toEqual({ status: 'too-large' });
    expect(nativeFs.readFile).not.toHaveBeenCalled();
  });

  test.each([
    ['latin1', 'Büro'],
    ['utf16le', '\uFEFFdate'],
  ])('%s is reported as not UTF-8', async (encoding, text) => {
    nativeFs.readFile.mockResolvedValue(Buffer.from(text, encoding).toString('base64'));
    expect(await deviceFiles.pickTextFile(100)).toEqual({ status: 'not-utf8' });
  });

  test('a failed copy rejects, although the library resolves', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);
    await expect(deviceFiles.pickTextFile(100)).rejects.toThrow('offline');
  });

  test('an I/O error rejects, and the copy is still deleted', async () => {
    nativeFs.readFile.mockRejectedValue(createError('ENOENT'));
    await expect(deviceFiles.pickTextFile(100)).rejects.toThrow('ENOENT');
    expect(nativeFs.unlink).toHaveBeenCalledWith('/my cache/import');
  });
});
