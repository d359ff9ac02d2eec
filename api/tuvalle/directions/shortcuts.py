"""The major roads, with each chain of arcs between two of their junctions as one shortcut."""

from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array

from tuvalle.directions.adjacency import Adjacency, select_fastest_arcs
from tuvalle.directions.roads import MAX_MAJOR_RANK
from tuvalle.projection import Indices, Mask, Points

# A search enters a shortcut only at its ends, so they must lie well within a local search.
MAX_SHORTCUT_S = 12 * 60


class ChainStep(NamedTuple):
    """One further arc of each chain that has not yet ended. A chain's id is its first arc."""

    chains: Indices
    nodes: Indices
    previous_costs_s: Points
    costs_s: Points


def walk_chains(matrix: csr_array, is_junction: Mask) -> Iterator[ChainStep]:
    """Follow every arc that leaves a junction, all at once, up to the next junction."""
    tails = matrix.tocoo().row
    chains = arcs = np.flatnonzero(is_junction[tails])
    costs_s = np.zeros(len(chains))
    while True:
        step = ChainStep(chains, matrix.indices[arcs], costs_s, costs_s + matrix.data[arcs])
        yield step
        is_open = ~is_junction[step.nodes]
        if not is_open.any():
            return
        first_arcs = matrix.indptr[step.nodes[is_open]]
        # Of an inner node's one or two arcs, take the one that does not turn back.
        arcs = first_arcs + (matrix.indices[first_arcs] == tails[arcs[is_open]])
        chains, costs_s = chains[is_open], step.costs_s[is_open]


def find_junctions(matrix: csr_array) -> Mask:
    """Return the nodes that offer a choice, and one every MAX_SHORTCUT_S between them."""
    arcs = matrix.astype(bool)
    neighbour_counts = (arcs + arcs.T).sum(axis=1)
    is_inner = (neighbour_counts == 2) & (arcs.sum(axis=0) == arcs.sum(axis=1)) & ~arcs.diagonal()
    is_junction: Mask = (neighbour_counts > 0) & ~is_inner
    for step in walk_chains(matrix, is_junction.copy()):
        is_due = step.costs_s // MAX_SHORTCUT_S > step.previous_costs_s // MAX_SHORTCUT_S
        is_junction[step.nodes[is_due]] = True
    return is_junction


class ShortcutGraph:
    """Node `i` of `matrix` is node `junctions[i]` of the whole graph."""

    def __init__(self, adjacency: Adjacency) -> None:
        major_roads = adjacency.build_matrix(adjacency.durations_s).copy()
        major_roads.data[adjacency.ranks > MAX_MAJOR_RANK] = 0
        major_roads.eliminate_zeros()
        is_junction = find_junctions(major_roads)
        self.junctions = np.flatnonzero(is_junction)

        steps = zip(*walk_chains(major_roads, is_junction), strict=True)
        chains, nodes, _, costs_s = (np.concatenate(column) for column in steps)
        order = np.argsort(chains, kind="stable")
        # Every chain's nodes in sequence, without its first and with its last.
        self.chain_nodes = nodes[order]
        last_indices = np.flatnonzero(is_junction[self.chain_nodes])
        self.chain_offsets = np.concatenate([[0], last_indices + 1])

        last_steps = order[last_indices]
        tails = np.searchsorted(self.junctions, major_roads.tocoo().row[chains[last_steps]])
        heads = np.searchsorted(self.junctions, nodes[last_steps])
        kept = select_fastest_arcs(tails, heads, costs_s[last_steps])
        ends = (tails[kept].astype(np.int32), heads[kept].astype(np.int32))
        shape = (len(self.junctions), len(self.junctions))
        self.matrix = csr_array((costs_s[last_steps][kept], ends), shape)
        self.chain_matrix = csr_array((kept, ends), shape)

    def expand_path(self, path: list[int]) -> list[int]:
        """Return the nodes of the whole graph along `path`, which is in nodes of `matrix`."""
        nodes = [int(self.junctions[path[0]])]
        for chain in self.chain_matrix[path[:-1], path[1:]] if len(path) > 1 else []:
            nodes += self.chain_nodes[slice(*self.chain_offsets[chain : chain + 2])].tolist()
        return nodes
