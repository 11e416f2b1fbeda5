import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

/** A light tap, for a toggle such as saving a job. */
export function playToggleHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

/** The system's success pattern, for a completed task such as applying or publishing. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
