export interface Person {
  id: string;
  displayName: string;
  email: string | null;
}

/** The server's users and groups. */
export class People {
  readonly users = new Map<string, Person>();
  /** Each group's members. */
  readonly groups = new Map<string, string[]>();

  /** For a user who exists, this only changes the details given. */
  add(id: string, details: Partial<Omit<Person, 'id'>> = {}): void {
    this.users.set(id, { id, displayName: id, email: null, ...this.users.get(id), ...details });
  }

  groupsOf(id: string): string[] {
    return [...this.groups].filter(([, members]) => members.includes(id)).map(([name]) => name);
  }

  /** In any case, as the server looks users up. */
  find(id: string): Person | undefined {
    return this.users.get(id) ?? [...this.users.values()].find((user) => user.id.toLowerCase() === id.toLowerCase());
  }
}
