import { type Box, mergeBoxes } from '../box.js';

/** A union-find node that holds the bounding box of its set at the root. */
export class BoxSet {
  private parent: BoxSet | null = null;

  constructor(public box: Box) {}

  get isRoot(): boolean {
    return this.parent === null;
  }

  merge(other: BoxSet): void {
    const root = BoxSet.findRoot(this);
    const otherRoot = BoxSet.findRoot(other);
    if (root !== otherRoot) {
      root.box = mergeBoxes([root.box, otherRoot.box]);
      otherRoot.parent = root;
    }
  }

  private static findRoot(set: BoxSet): BoxSet {
    let node = set;
    while (node.parent) {
      node.parent = node.parent.parent ?? node.parent;
      node = node.parent;
    }
    return node;
  }
}

export function getRootBoxes(sets: BoxSet[]): Box[] {
  return sets.filter((set) => set.isRoot).map((set) => set.box);
}
