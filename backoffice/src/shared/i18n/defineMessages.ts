/** Checks at compile time that both languages have the same keys. */
export function defineMessages<Messages>(messages: {
  de: Messages;
  en: NoInfer<Messages>;
}): {de: Messages; en: Messages} {
  return messages;
}
