import {
  type ConnectionFormValues,
  createConnectionFormSchema,
  getInitialFormValues,
} from "services/editor/connectionForm";

type Changes = Partial<ConnectionFormValues>;

const SSH = { sshEnabled: true, sshHost: "bastion", sshUser: "deploy", sshPrivateKey: "pem" };

const parseForm = (changes: Changes) =>
  createConnectionFormSchema(["Staging"]).safeParse({
    ...getInitialFormValues(),
    name: "Cache",
    host: "cache",
    ...changes,
  });

const getInvalidFields = (changes: Changes) =>
  parseForm(changes).error?.issues.map(({ path }) => path[0]) ?? [];

it.each<[string, Changes]>([
  ["a name of 60 emoji", { name: "🔑".repeat(60) }],
  ["a URL without credentials as the name", { name: "redis://cache" }],
  ["an email address as the username", { username: "ops@example.com" }],
  ["port 1", { port: "1" }],
  ["port 65535", { port: "65535" }],
  ["an IPv6 host with a zone", { host: "fe80::1%en0" }],
  ["a container name as the host", { host: "shop_redis_1" }],
  ["invalid SSH fields while SSH is off", { sshPort: "0" }],
  ["a saved SSH key", { ...SSH, sshPrivateKey: "", keepsSshKey: true }],
  ["a saved client key", { tlsEnabled: true, tlsClientCertificate: "pem", keepsTlsKey: true }],
])("accepts %s", (_description, changes) => {
  expect(getInvalidFields(changes)).toEqual([]);
});

it.each<[string, Changes]>([
  ["name", { name: "  " }],
  ["name", { name: "x".repeat(61) }],
  ["name", { name: " staging " }],
  ["name", { name: "rediss://app:pw@cache" }],
  ["name", { name: "redis-cli -h cache -a pw" }],
  ["username", { username: "redis://app:pw@cache" }],
  ["host", { host: " " }],
  ["host", { host: "two words" }],
  ["host", { host: "cache:port" }],
  ["host", { host: "app:pw@cache" }],
  ["port", { port: "" }],
  ["port", { port: "0" }],
  ["port", { port: "65536" }],
  ["port", { port: "1e3" }],
  ["dbIndex", { dbIndex: "-1" }],
  ["dbIndex", { dbIndex: "1.5" }],
  ["tlsServerName", { tlsEnabled: true, tlsServerName: "cache:6380" }],
  ["tlsClientKey", { tlsEnabled: true, tlsClientCertificate: "pem" }],
  ["tlsClientCertificate", { tlsEnabled: true, tlsClientKey: "pem" }],
  ["sshHost", { ...SSH, sshHost: "" }],
  ["sshPort", { ...SSH, sshPort: "70000" }],
  ["sshUser", { ...SSH, sshUser: " " }],
  ["sshPrivateKey", { ...SSH, sshPrivateKey: "", keepsSshPassword: true }],
  ["sshPassword", { ...SSH, sshAuth: "password", keepsSshKey: true }],
])("rejects only %s in %j", (field, changes) => {
  expect(getInvalidFields(changes)).toEqual([field]);
});

it("reports every invalid field at once, in the order of the screen", () => {
  expect(getInvalidFields({ ...SSH, sshUser: "", port: "", name: "" })).toEqual([
    "name",
    "port",
    "sshUser",
  ]);
});

it("names the problem of a URL in the host field", () => {
  expect(parseForm({ host: "https://cache" }).error?.issues[0]?.message).toMatch(/redis:\/\//);
});

it("never trims a password or a passphrase", () => {
  const secrets = {
    password: " a ",
    sshPassword: " b ",
    sshPassphrase: " c ",
    tlsPassphrase: " d ",
  };
  expect(parseForm(secrets).data).toMatchObject(secrets);
});
