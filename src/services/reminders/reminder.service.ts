export function startReminders(): () => void {
  return () => undefined;
}

export async function cancelAllReminders(): Promise<void> {}
