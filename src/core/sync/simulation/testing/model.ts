import { isDeepStrictEqual } from 'node:util';
import { folderName, linkName, parentName, type Row, type Snapshot } from './snapshot';
import { Unheard } from './unheard';
import { CONTENDED } from './webActions';

interface Wish {
  phone: string;
  /** A link's or a folder's name. */
  subject: string;
  /** A later wish of the same phone about the same aspect replaces this one. */
  aspect: string;
  holds(server: Snapshot): boolean;
  /** Typed text. In a share it yields to what another has written meanwhile, if a notice keeps it. */
  text?: string;
}

/**
 * Judges sync by the server alone, knowing nothing of outboxes or merging. Every edit is a wish that must come true
 * there at some moment, and every change that a phone makes there needs a permit from one of its user's edits.
 */
export class Model {
  private wishes: Wish[] = [];
  private readonly permits = new Set<string>();
  /** Text that a phone overwrote without its user having seen it. */
  private readonly overwritten: { phone: string; text: string }[] = [];
  /** Which phone replaced each text, and heard that it had. No older reply may bring it back to that phone's screen. */
  readonly replaced = new Map<string, string>();
  /** Links that were deleted for good, which two phones may bring back under two URLs. */
  readonly destroyed = new Set<string>();
  /** A link for a share, or with a date, is made bare and filled in by a second write. */
  private readonly bare = new Set<string>();
  /** A link goes into a share without text or tags, and the same phone then fills it in. */
  private readonly madeBare = new Set<string>();
  readonly unheard = new Unheard();

  constructor(public server: Snapshot) {}

  wish(phone: string, subject: string, aspect: string, holds: Wish['holds'], text?: string): void {
    this.withdraw(phone, (wish) => wish.subject === subject && wish.aspect === aspect);
    this.wishes.push({ phone, subject, aspect, holds, text });
  }

  withdraw(phone: string, which: (wish: Wish) => boolean = () => true): void {
    this.wishes = this.wishes.filter((wish) => wish.phone !== phone || !which(wish));
  }

  permit(phone: string, ...permits: string[]): void {
    for (const permit of permits) this.permits.add(`${phone} ${permit}`);
  }

  /** `phone` made the change, if it was not the web user. */
  observe(after: Snapshot, phone?: string, replyLost = false): void {
    const before = this.server;
    const bare = [...after.live].filter(
      ([id, { title }]) => title === '' && !before.live.has(id) && !before.trashed.has(id),
    );
    for (const [id] of bare) this.madeBare.add(`${phone} ${id}`);
    // Until it is filled in, the phone does not record its id.
    if (phone) this.unheard.observe(phone, before, after, replyLost || bare.length > 0);
    if (phone) this.judge(phone, before, after);
    this.noteReplaced(before, after, replyLost ? undefined : phone);
    for (const [id, row] of [...before.live, ...before.trashed]) {
      if (!after.live.has(id) && !after.trashed.has(id)) this.destroyed.add(linkName(row.url));
    }
    this.wishes = this.wishes.filter((wish) => !wish.holds(before) && !wish.holds(after));
    this.server = after;
  }

  private noteReplaced(before: Snapshot, after: Snapshot, phone?: string): void {
    for (const [id, row] of after.live) {
      for (const field of ['title', 'description']) {
        const old = before.live.get(id)?.[field];
        if (phone && old !== row[field] && old?.startsWith('text')) this.replaced.set(old, phone);
        this.replaced.delete(row[field]);
      }
    }
  }

  private judge(phone: string, before: Snapshot, after: Snapshot): void {
    const may = (...permits: string[]) => permits.some((permit) => this.permits.has(`${phone} ${permit}`));
    const need = (...permits: string[]) => {
      const fillsIn = (permit: string) =>
        /^(fill|tag) /.test(permit) && this.bare.has(`${phone} ${permit.split(' ').at(-1)}`);
      if (!may(...permits) && !permits.some(fillsIn))
        throw new Error(`${phone} did what its user never asked: ${permits[0]}`);
    };
    const folderWent = this.judgeFolders(before, after, need);
    const folderCame = [...after.folders.keys()].some((id) => !before.folders.has(id));

    for (const [id, old] of before.live) {
      const link = linkName(old.url);
      const row = after.live.get(id);
      if (row && this.madeBare.has(`${phone} ${id}`) && !isDeepStrictEqual(old, row)) {
        this.madeBare.delete(`${phone} ${id}`);
        this.permit(phone, `fill ${row.title} in ${link}`, `fill ${row.description} in ${link}`);
        this.permit(phone, ...row.tags.map((tag) => `tag ${tag} ${link}`));
      }
      if (row && !folderWent && !folderCame) this.judgeRow(phone, old, row, may, need);
      else if (!row && !folderWent) need(after.trashed.has(id) ? `delete ${link}` : `destroy the live ${link}`);
    }
    for (const [id, { url, title }] of after.live) {
      if (!before.live.has(id) && title === '') this.bare.add(`${phone} ${linkName(url)}`);
      if (!before.live.has(id) && !folderCame) need(`keep ${linkName(url)}`);
    }
    for (const [id, old] of before.trashed) {
      const { url } = old;
      const back = after.live.get(id);
      // An edited card that was deleted for good comes back whole, so it fills the blanks of a successor in the trash.
      if (back && this.destroyed.has(linkName(url))) {
        const carried = [back.title, back.description].filter((text) => may(`carry ${text}`));
        this.permit(phone, ...carried.map((text) => `fill ${text} in ${linkName(url)}`));
      }
      if (back && !folderCame)
        this.judgeRow(phone, { ...back, title: old.title, description: old.description }, back, may, need);
      if (!after.trashed.has(id) && !after.live.has(id) && !folderWent)
        need(`purge ${linkName(url)}`, 'purge a folder');
    }
  }

  private judgeRow(phone: string, old: Row, row: Row, may, need): void {
    const link = linkName(old.url);
    for (const field of ['url', 'title', 'description']) {
      if (old[field] === row[field]) continue;
      const wasBlank = old[field] === '' || (field === 'title' && linkName(old.title) === link);
      need(`write ${row[field]} in ${link}`, ...(wasBlank ? [`fill ${row[field]} in ${link}`] : []));
      if (!wasBlank && !may(`saw ${old[field]}`)) this.overwritten.push({ phone, text: old[field] });
    }
    const missing = (from: string[], to: string[]) => from.filter((item) => !to.includes(item));
    for (const tag of missing(old.tags, row.tags)) need(`untag ${tag} ${link}`, `untag ${tag}`);
    for (const tag of missing(row.tags, old.tags)) need(`tag ${tag} ${link}`, `tag ${tag}`);
    for (const folder of missing(old.folders, row.folders)) {
      // What was bound for a folder that has gone is put in another, and must be taken from there.
      need(`unfile ${folder} ${link}`, `delete ${link}`, ...(this.lostFolder ? [`unfile ${link}`] : []));
    }
    for (const folder of missing(row.folders, old.folders)) {
      need(`file ${folder} ${link}`, ...(this.lostFolder ? [`keep ${link}`] : []));
    }
  }

  /** Some folder has been deleted or discarded in this run. */
  lostFolder = false;

  private judgeFolders(before: Snapshot, after: Snapshot, need): boolean {
    let went = false;
    for (const [id, old] of before.folders) {
      const [name, folder] = [folderName(old.title), after.folders.get(id)];
      if (!folder && (old.parent === -1 || after.folders.has(old.parent))) need(`delete ${name}`);
      if (folder && folder.title !== old.title) need(`write ${folder.title}`);
      if (folder && parentName(after, folder) !== parentName(before, old)) need(`move ${name}`);
      went ||= !folder;
    }
    return went;
  }

  /** After healing. `shown` is all that each phone's notices and failed changes say. */
  verdict(shown: Record<string, string>): void {
    const { live, folders, inShares } = this.server;
    const { madeTwice } = this.unheard;
    const told = (phone: string, text: string) => new RegExp(`${text}(?![\\w-])`).test(shown[phone]);
    for (const { phone, subject, aspect, holds, text } of this.wishes) {
      if (text && shown[phone].includes(`"unsent":${JSON.stringify(text)}`)) continue;
      if (!holds(this.server) && !madeTwice.has(subject) && !told(phone, `failed ${subject}`)) {
        throw new Error(`${phone}'s edit never reached the server: ${aspect} of ${subject}`);
      }
    }
    for (const { phone, text } of this.overwritten) {
      if (!told(phone, text)) throw new Error(`${phone} overwrote "${text}" unseen and without a notice`);
    }
    for (const [id, { url }] of live) {
      const link = linkName(url);
      // A link that several sides save can rightly be both in a share and among one's own.
      const isRival = (other: number) => !CONTENDED.includes(link) || inShares.has(other) === inShares.has(id);
      const copies = [...live].filter(([other, row]) => isRival(other) && linkName(row.url) === link);
      if (copies.length > 1 && !this.destroyed.has(link) && !madeTwice.has(link))
        throw new Error(`${link} is duplicated`);
    }
    const names = [...folders.values()].map((folder) => folderName(folder.title));
    const twice = names.find((name, index) => names.indexOf(name) !== index && !madeTwice.has(name));
    if (twice) throw new Error(`${twice} is duplicated`);
  }
}
