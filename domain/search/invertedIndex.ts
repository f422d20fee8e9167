import { appendToGroup } from '@/domain/groups';

/** The items that contain one key. The two arrays are parallel, in ascending item index. */
export interface PostingList {
  key: string;
  itemIndexes: number[];
  fieldScores: number[];
}

/** Maps keys to the items that contain them, for whole-key lookup. */
export class InvertedIndex {
  private readonly postingListsByKey = new Map<string, PostingList>();

  /** Call in ascending `itemIndex`. For one key and item, the first `fieldScore` is kept. */
  addPosting(key: string, itemIndex: number, fieldScore = 0): void {
    const { itemIndexes, fieldScores } = this.findPostingList(key) ?? this.createPostingList(key);
    if (itemIndexes.length > 0 && itemIndexes[itemIndexes.length - 1] === itemIndex) return;
    itemIndexes.push(itemIndex);
    fieldScores.push(fieldScore);
  }

  findPostingList(key: string): PostingList | undefined {
    return this.postingListsByKey.get(key);
  }

  protected createPostingList(key: string): PostingList {
    const postingList: PostingList = { key, itemIndexes: [], fieldScores: [] };
    this.postingListsByKey.set(key, postingList);
    return postingList;
  }
}

/** An inverted index that also finds keys by prefix or substring. It needs no sorting step. */
export class SubstringIndex extends InvertedIndex {
  private readonly postingListsByInitial = new Map<string, PostingList[]>();
  private readonly postingListsByCharacter = new Map<string, PostingList[]>();

  listByPrefix(prefix: string): PostingList[] {
    const candidates = this.postingListsByInitial.get(prefix.charAt(0)) ?? [];
    return candidates.filter(({ key }) => key.startsWith(prefix));
  }

  listBySubstring(substring: string): PostingList[] {
    return this.listSubstringCandidates(substring).filter(({ key }) => key.includes(substring));
  }

  hasSubstring(substring: string): boolean {
    return this.listSubstringCandidates(substring).some(({ key }) => key.includes(substring));
  }

  protected override createPostingList(key: string): PostingList {
    const postingList = super.createPostingList(key);
    appendToGroup(this.postingListsByInitial, key.charAt(0), postingList);
    for (const character of new Set(key.split(''))) {
      appendToGroup(this.postingListsByCharacter, character, postingList);
    }
    return postingList;
  }

  /** Returns the posting lists whose key contains the rarest character of `substring`. */
  private listSubstringCandidates(substring: string): PostingList[] {
    return substring
      .split('')
      .map((character) => this.postingListsByCharacter.get(character) ?? [])
      .reduce((shortest, group) => (group.length < shortest.length ? group : shortest));
  }
}
