import { create } from 'zustand';

import { i18n } from '../i18n';
import { getErrorMessage } from '../lib/errorMessage';

export type ToastTone = 'success' | 'info' | 'danger';

interface ToastState {
  toast: { message: string; tone: ToastTone } | null;
}

export const useToastStore = create<ToastState>()(() => ({ toast: null }));

/** Shows `message` in the ToastHost, replacing the current toast. */
export function showToast(message: string, tone: ToastTone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error, i18n.t), 'danger');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
