import { useMutation } from '@tanstack/react-query';
import { errorMessage } from '@/services/request-errors';
import { toast } from '@/services/toast';

/** A mutation that says so when it fails. */
export const useAction = (mutationFn, options) =>
  useMutation({ mutationFn, onError: (error) => toast.error(errorMessage(error)), ...options });
