import { MAX_TAG_LENGTH } from './findValueEnd';

export interface Tag {
  /** Upper case. */
  name: string;
  /** Null for a marker such as `<EOR>`. */
  valueLength: number | null;
  dataType?: string;
}

/** What lies between the brackets: `NAME`, `NAME:length` or `NAME:length:type`. */
const TAG_PATTERN =
  /^([^<:]{1,80})(?:: ?(\d{1,6}) ?(?::(?:([A-Za-z])|[^<]{0,20}))?)?$/;

/** Finds the tags of a text. Records repeat their tags, so each is parsed once. */
export class TagScanner {
  /** The indices of the last tag found: of its `<`, and after its `>`. */
  startIndex = 0;
  endIndex = 0;
  private readonly tagsByText = new Map<string, Tag>();

  constructor(private readonly text: string) {}

  findTag(fromIndex: number): Tag | null {
    const { text } = this;
    let openIndex = text.indexOf('<', fromIndex);
    let closeIndex = -1;
    for (; openIndex >= 0; openIndex = text.indexOf('<', openIndex + 1)) {
      if (closeIndex < openIndex) {
        closeIndex = text.indexOf('>', openIndex);
      }
      if (closeIndex < 0) {
        break;
      }
      const tag =
        closeIndex - openIndex < MAX_TAG_LENGTH &&
        this.parseTag(text.slice(openIndex + 1, closeIndex));
      if (tag) {
        this.startIndex = openIndex;
        this.endIndex = closeIndex + 1;
        return tag;
      }
    }
    return null;
  }

  private parseTag(tagText: string): Tag | null {
    const cachedTag = this.tagsByText.get(tagText);
    if (cachedTag) {
      return cachedTag;
    }
    const match = TAG_PATTERN.exec(tagText);
    if (match === null) {
      return null;
    }
    const [, name, length, dataType] = match;
    const tag = {
      name: name.trim().toUpperCase(),
      valueLength: length === undefined ? null : Number(length),
      dataType,
    };
    this.tagsByText.set(tagText, tag);
    return tag;
  }
}
