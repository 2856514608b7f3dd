import { type ConnectionFormValues, getInitialFormValues } from "services/editor/connectionForm";
import { applyUrlFields, expandHostFields } from "services/editor/expandHostFields";

const expandValues = (values: Partial<ConnectionFormValues>) =>
  expandHostFields({ ...getInitialFormValues(), ...values });

it.each([
  [" cache.example.com ", "cache.example.com", "1234"],
  ['"cache.example.com:6380"\n', "cache.example.com", "6380"],
  ["\u202acache.example.com\u200b", "cache.example.com", "1234"],
  ["::1", "::1", "1234"],
  ["2001:db8::6379", "2001:db8::6379", "1234"],
  ["[::1]", "::1", "1234"],
  ["[::1]:6379", "::1", "6379"],
])("splits the host %j", (text, host, port) => {
  expect(expandValues({ host: text, port: "1234" })).toMatchObject({ host, port });
});

it.each([
  ["bastion", "me", "bastion", "22"],
  ["deploy@bastion:2222", "deploy", "bastion", "2222"],
  ["ssh://deploy@[::1]:2222/", "deploy", "::1", "2222"],
  ["ssh -p 2222 deploy@bastion\n", "deploy", "bastion", "2222"],
  ["ssh deploy@bastion -p2222", "deploy", "bastion", "2222"],
  ['ssh -i "my key.pem" deploy@bastion', "deploy", "bastion", "22"],
  ["ssh.example.com", "me", "ssh.example.com", "22"],
])("splits the SSH host %j", (text, sshUser, sshHost, sshPort) => {
  expect(expandValues({ sshHost: text, sshUser: "me" })).toMatchObject({
    sshUser,
    sshHost,
    sshPort,
  });
});

it("never moves a password into the SSH user", () => {
  expect(expandValues({ sshHost: "deploy:pw@bastion" }).sshUser).toBe("");
});

it("replaces the whole previous login with that of a URL", () => {
  const login = { username: "old", password: "old", keepsPassword: true, dbIndex: "3" };
  expect(expandValues({ ...login, host: "redis://other" })).toMatchObject({
    username: "",
    password: "",
    keepsPassword: false,
    dbIndex: "0",
  });
});

it("leaves TLS on for a redis:// URL", () => {
  expect(expandValues({ tlsEnabled: true, host: "redis://:pw@cache" }).tlsEnabled).toBe(true);
});

it("names an unnamed connection after the URL's host", () => {
  expect(expandValues({ host: "redis://:pw@cache" }).name).toBe("cache");
});

it("renames a connection that was named after its previous host", () => {
  const values = expandValues({ host: "redis://staging" });
  expect(applyUrlFields(values, { ...values, host: "production" }).name).toBe("production");
});

it("keeps a typed name", () => {
  expect(expandValues({ name: "Jobs", host: "redis://cache" }).name).toBe("Jobs");
});

it("leaves a URL that it cannot read in the field", () => {
  expect(expandValues({ host: "https://cache" }).host).toBe("https://cache");
});
