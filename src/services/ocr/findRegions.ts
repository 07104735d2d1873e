/** The pixels from `start` up to, but excluding, `end` in the row `y`. */
export interface Run {
  y: number;
  start: number;
  end: number;
}

interface LinkedRun extends Run {
  parent: LinkedRun | null;
}

function findRoot(run: LinkedRun): LinkedRun {
  let root = run;
  while (root.parent) root = root.parent;
  if (root !== run) run.parent = root;
  return root;
}

/** Uses `indexOf`, which is native, because a loop over the pixels is slow without a JIT. */
function listRuns(row: Uint8Array, y: number): LinkedRun[] {
  const runs: LinkedRun[] = [];
  let start = row.indexOf(1);
  while (start >= 0) {
    const nextGap = row.indexOf(0, start);
    const end = nextGap < 0 ? row.length : nextGap;
    runs.push({ y, start, end, parent: null });
    start = row.indexOf(1, end);
  }
  return runs;
}

/** Returns the 4-connected regions of ones in `mask`, each as its runs. */
export function findRegions(mask: Uint8Array, width: number): Run[][] {
  const rows: LinkedRun[][] = [];
  for (let y = 0; y < mask.length / width; y += 1) {
    const runs = listRuns(mask.subarray(y * width, (y + 1) * width), y);
    for (const run of runs) {
      for (const upperRun of rows[y - 1] ?? []) {
        if (upperRun.end <= run.start || upperRun.start >= run.end) continue;
        const [root, upperRoot] = [findRoot(run), findRoot(upperRun)];
        if (root !== upperRoot) root.parent = upperRoot;
      }
    }
    rows.push(runs);
  }

  const regions = new Map<LinkedRun, Run[]>();
  for (const run of rows.flat()) {
    const root = findRoot(run);
    const region = regions.get(root);
    if (region) region.push(run);
    else regions.set(root, [run]);
  }
  return [...regions.values()];
}
