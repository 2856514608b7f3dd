export const ssh = {
  fingerprint: {
    label: "Fingerprint",
    copy: "Copy fingerprint",
  },
  newHostKey: {
    title: "Trust this SSH server?",
    message: "You haven’t connected to {{address}} before. Check that its fingerprint matches.",
    hint: "To see it, run this on the server:",
    command: "ssh-keygen -lf /etc/ssh/ssh_host_{{algorithm}}_key.pub",
    accept: "Trust",
  },
  changedHostKey: {
    title: "SSH host key has changed",
    message:
      "Someone may be impersonating {{address}}. Replace the key only if its administrator confirms the new fingerprint.",
    trustedKey: "Trusted {{date}}",
    presentedKey: "New key",
    decline: "Don’t connect",
    accept: "Replace",
  },
  challenge: {
    title: "SSH verification",
    message: "{{host}} needs one more step to log you in as {{user}}. Your answer isn’t saved.",
    password: "Password",
    submit: "Continue",
  },
  trustedHosts: {
    title: "Trusted SSH hosts",
    introduction: "Keyloft warns you if one of these SSH servers shows a different key.",
    port: "Port {{port}}",
    key: "Trusted {{date}} · {{keyType}}",
    remove: "Remove {{address}}",
    removed: "Host removed",
    empty: {
      title: "No trusted hosts",
      message: "When you accept an SSH server’s fingerprint, it appears here.",
    },
    confirmRemove: {
      title: "Remove this trusted host?",
      message: "You’ll be asked to check the fingerprint of {{address}} the next time you connect.",
      confirm: "Remove",
    },
  },
} as const;
