/**
 * Merges neighbouring cells so that no two clusters are closer than one cell size.
 *
 * Cells become cluster centres in five phases: first the local maxima, then each of the four
 * classes of a 2 x 2 tiling of the world. A cell is skipped when a neighbour already is a centre.
 * Two cells of one phase are never neighbours, so the order within a phase has no effect, and a
 * cluster depends only on the cells around it. That is why panning never regroups one.
 */

import { type Cell, getSquaredDistance } from './grid';

const PHASE_COUNT = 5;

/** A cluster depends on cells this far away: one per phase, one to join, one to be joined. */
export const DEPENDENCY_RADIUS_CELLS = PHASE_COUNT + 2;

function getPhase(cell: Cell): number {
    const isLocalMaximum = cell.neighbours.every((neighbour) => neighbour.count < cell.count);
    return isLocalMaximum ? 0 : 1 + (cell.column & 1) + 2 * (cell.row & 1);
}

/** Returns the cells of each cluster, with its centre first. */
export function mergeCells(cells: Cell[]): Cell[][] {
    const phases = Array.from({ length: PHASE_COUNT }, (): Cell[] => []);
    cells.forEach((cell) => phases[getPhase(cell)].push(cell));

    const clustersByCenter = new Map<Cell, Cell[]>();
    const isCenter = (cell: Cell): boolean => clustersByCenter.has(cell);
    const otherCells: Cell[] = [];
    phases.flat().forEach((cell) => {
        if (cell.neighbours.some(isCenter)) {
            otherCells.push(cell);
        } else {
            clustersByCenter.set(cell, [cell]);
        }
    });

    otherCells.forEach((cell) => {
        const nearestCenter = cell.neighbours
            .filter(isCenter)
            .reduce((nearest, center) =>
                getSquaredDistance(cell, center) < getSquaredDistance(cell, nearest)
                    ? center
                    : nearest,
            );
        clustersByCenter.get(nearestCenter)?.push(cell);
    });
    return Array.from(clustersByCenter.values());
}
