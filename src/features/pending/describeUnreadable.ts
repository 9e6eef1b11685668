import { plural } from '@lingui/core/macro';

export const describeUnreadable = (count: number): string =>
  plural(count, {
    one: "Your server sent # bookmark that Tassel can't read. It is missing or out of date here, and stays as it is there.",
    other:
      "Your server sent # bookmarks that Tassel can't read. They are missing or out of date here, and stay as they are there.",
  });
