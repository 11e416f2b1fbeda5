import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Times on the device clock, in epoch milliseconds. 0 means that the deadline was never set. */
interface Deadlines {
  codeExpiresAtMs: number;
  resendAtMs: number;
  lockedUntilMs: number;
}

interface SignInState extends Deadlines {
  /** The E.164 number to which the deadlines apply. */
  phone: string | null;
  /** True once the storage read has finished. A failed read keeps the defaults. */
  isHydrated: boolean;
}

const NO_DEADLINES: Deadlines = { codeExpiresAtMs: 0, resendAtMs: 0, lockedUntilMs: 0 };

/**
 * The unfinished sign-in. It is stored because the system may close the app while the user reads
 * the SMS. It drives the countdowns only; the server enforces the limits.
 */
export const useSignInStore = create<SignInState>()(
  persist((): SignInState => ({ ...NO_DEADLINES, phone: null, isHydrated: false }), {
    name: 'signIn',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ isHydrated, ...storedState }) => storedState,
    onRehydrateStorage: () => markHydrated,
  }),
);

function markHydrated(): void {
  useSignInStore.setState({ isHydrated: true });
}

export function setSignInDeadlines(phone: string, deadlines: Partial<Deadlines>): void {
  useSignInStore.setState((state) =>
    state.phone === phone ? deadlines : { ...NO_DEADLINES, ...deadlines, phone },
  );
}

export function clearSignIn(): void {
  useSignInStore.setState({ ...NO_DEADLINES, phone: null });
}

/** Returns the number that has an unexpired code or is locked, or null if there is none. */
export function getPendingPhone(): string | null {
  const { phone, codeExpiresAtMs, lockedUntilMs } = useSignInStore.getState();
  return Date.now() < Math.max(codeExpiresAtMs, lockedUntilMs) ? phone : null;
}
