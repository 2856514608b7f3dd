export const sshErrors = {};
