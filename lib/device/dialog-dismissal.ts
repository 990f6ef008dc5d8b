/** Awaits a system dialog that rejects with `dismissalCode` when the user closes it. */
export async function allowDismissal(dialog: Promise<void>, dismissalCode: string): Promise<void> {
  try {
    await dialog;
  } catch (error) {
    const isDismissal = error instanceof Error && 'code' in error && error.code === dismissalCode;

    if (!isDismissal) {
      throw error;
    }
  }
}
