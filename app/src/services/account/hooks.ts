import type { Unsubscribe } from '../observable';

export type Hook<Argument> = (argument: Argument) => unknown;

export interface Hooks<Argument> {
    add: (hook: Hook<Argument>) => Unsubscribe;
    /** Runs the hooks in order, and rejects with the first failure. */
    runOrReject: (argument: Argument) => Promise<void>;
    /** Runs every hook, whichever of them fail. */
    runAll: (argument: Argument) => Promise<void>;
}

export function createHooks<Argument = void>(): Hooks<Argument> {
    const hooks = new Set<Hook<Argument>>();
    return {
        add: (hook) => {
            hooks.add(hook);
            return () => hooks.delete(hook);
        },
        runOrReject: async (argument) => {
            for (const hook of [...hooks]) {
                await hook(argument);
            }
        },
        runAll: async (argument) => {
            await Promise.allSettled([...hooks].map(async (hook) => hook(argument)));
        },
    };
}
