export const SshPromptSheets = (): null => null;
