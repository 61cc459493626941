/** What a model is sent. Whatever a user typed is only ever a string inside `facts`. */
export interface Prompt {
  /** The same for every user. */
  instructions: string;
  /** One JSON object. */
  facts: string;
}
