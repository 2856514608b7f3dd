import { formatKeyName } from "components/keyEditing/keyNameText";
import { asBytes, encodeUtf8 } from "helpers/bytes";

describe("formatKeyName", () => {
  it("tells a control byte from the text of its escape", () => {
    expect(formatKeyName(asBytes("a\nb"))).toBe("a\\x0ab");
    expect(formatKeyName(asBytes("a\\x0ab"))).toBe("a\\x5cx0ab");
  });

  it("leaves other backslashes as they are", () => {
    expect(formatKeyName(asBytes("App\\Models\\User"))).toBe("App\\Models\\User");
  });

  it("leaves out the middle of a very long name without splitting a character", () => {
    expect(formatKeyName(encodeUtf8(`a${"я".repeat(5000)}z`))).toMatch(/^aя{59}…я{12}z$/);
  });
});

it("keeps the end of a name that is shortened for a confirmation", () => {
  const name = asBytes(`session:${"eu-west-1:".repeat(8)}4711`);
  expect(formatKeyName(name, 48)).toMatch(/^session:.*….*:4711$/);
});
