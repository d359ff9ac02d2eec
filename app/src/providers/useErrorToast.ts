import { useFormatters } from './formatters';
import { useToast } from './toasts';

/** Returns a function that shows why an action failed. */
export function useErrorToast(): (error: unknown) => void {
    const showToast = useToast();
    const { formatError } = useFormatters();
    return (error) => showToast({ message: formatError(error) });
}
