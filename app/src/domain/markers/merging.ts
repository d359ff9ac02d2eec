/**
 * Merges neighbouring cells so that no two clusters are closer than one cell size.
 *
 * Cells become cluster centres in five phases: first the local maxima, then each of the four
 * classes of a 2 x 2 tiling of the world. A cell is skipped when a neighbour already is a centre.
 * Two cells of one phase are never neighbours, so the order within a phase has no effect, and a
 * cluster depends only on the cells around it. That is why panning never regroups one.
 */

import { type Cell, getSquaredDistance, type Grid } from './grid';

const PHASE_COUNT = 5;

/**
 * How far away a cell can affect a cluster: one step per phase, one to join and one to be joined.
 * The two classes of a row reach each other only sideways, which saves two steps vertically.
 */
export const DEPENDENCY_RADIUS = { columnCount: PHASE_COUNT + 2, rowCount: PHASE_COUNT };

function isLocalMaximum({ neighbours, count }: Cell): boolean {
    for (let index = 0; index < neighbours.length; index++) {
        if (neighbours[index].count >= count) {
            return false;
        }
    }
    return true;
}

function getPhase(cell: Cell): number {
    return isLocalMaximum(cell) ? 0 : 1 + (cell.column & 1) + 2 * (cell.row & 1);
}

/** Returns the nearest of the clusters whose centres are neighbours of `cell`. */
function findNearestCluster(cell: Cell, clustersByCenter: Cell[][]): Cell[] | undefined {
    let nearest: Cell[] | undefined;
    for (let index = 0; index < cell.neighbours.length; index++) {
        const cluster = clustersByCenter[cell.neighbours[index].index];
        if (
            cluster &&
            (!nearest ||
                getSquaredDistance(cell, cluster[0]) < getSquaredDistance(cell, nearest[0]))
        ) {
            nearest = cluster;
        }
    }
    return nearest;
}

/** Returns the cells of each cluster, with its centre first. */
export function mergeCells({ cells, cellCount }: Grid): Cell[][] {
    const phases = Array.from({ length: PHASE_COUNT }, (): Cell[] => []);
    cells.forEach((cell) => phases[getPhase(cell)].push(cell));

    const clusters: Cell[][] = [];
    const clustersByCenter = new Array<Cell[]>(cellCount);
    const otherCells: Cell[] = [];
    phases.flat().forEach((cell) => {
        if (findNearestCluster(cell, clustersByCenter)) {
            otherCells.push(cell);
        } else {
            clustersByCenter[cell.index] = [cell];
            clusters.push(clustersByCenter[cell.index]);
        }
    });
    otherCells.forEach((cell) => findNearestCluster(cell, clustersByCenter)?.push(cell));
    return clusters;
}
