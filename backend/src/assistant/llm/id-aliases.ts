const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Short names for row ids. A UUID costs about 25 tokens, and small models miscopy it. */
export class IdAliases {
  private readonly ids: string[] = [];

  replaceIds(text: string): string {
    return text.replaceAll(UUID, (id) => {
      if (!this.ids.includes(id)) {
        this.ids.push(id);
      }
      return `id${this.ids.indexOf(id) + 1}`;
    });
  }

  /** Returns `value` unchanged when it is not an alias. */
  resolveAlias(value: string): string {
    return this.ids.find((_, index) => value === `id${index + 1}`) ?? value;
  }
}
