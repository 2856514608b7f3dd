/** Globals that Hermes provides and React Native's type definitions omit. */
declare function atob(base64: string): string;
declare function btoa(binary: string): string;
