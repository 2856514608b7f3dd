/** What the user reads about an error: `title` names the cause, and `message` the next step. */
export type ErrorText = {
  title: string;
  message: string;
};

export type ErrorTexts<Code extends string> = Record<Code, ErrorText>;
