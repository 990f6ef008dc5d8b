import { isStorageFullError } from './storage-error';

it.each([
  "Call to function 'NativeStatement.runAsync' has been rejected.\n→ Caused by: Error code 13: database or disk is full",
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'You can’t save the file “a.jpg” because the volume “Data” is out of space.',
  'No se pudo guardar el archivo porque no hay suficiente espacio.',
])('recognizes %j', (message) => {
  expect(isStorageFullError(new Error(message))).toBe(true);
});

it('ignores notes that a query error quotes', () => {
  const error = new Error('params: no hay suficiente espacio', {
    cause: new Error('constraint failed'),
  });

  expect(isStorageFullError(error)).toBe(false);
});
