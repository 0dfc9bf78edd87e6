// The part of expo-notifications that the app uses, modelled on its iOS and Android source.
import { Platform } from 'react-native';

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

/** The state of the operating system, which outlives a restart of the app. */
export const notificationCenter = {
  resetState() {
    this.permission = 'granted';
    this.promptResult = 'granted';
    this.promptCount = 0;
    this.channelIds = [];
    this.pendingRequests = new Map();
    /** Every alert that was ever shown. */
    this.shownRequests = [];
    this.visibleRequests = [];
    this.badgeCount = 0;
    this.lastResponse = null;
    this.responseListeners = new Set();
  },

  showRequest(request) {
    this.shownRequests.push(request);
    this.visibleRequests.push(request);
  },

  showDueRequests() {
    for (const request of this.pendingRequests.values()) {
      if (request.trigger.date > Date.now()) continue;
      this.pendingRequests.delete(request.identifier);
      this.showRequest(request);
    }
  },

  tapRequest(request) {
    const response = { notification: { request } };
    this.lastResponse = response;
    for (const listener of this.responseListeners) listener(response);
  },
};

export function setNotificationHandler(handler) {
  notificationCenter.handler = handler;
}

export async function getPermissionsAsync() {
  const { permission } = notificationCenter;
  const granted = permission === 'granted';
  const status = Platform.OS === 'android' && !granted ? 'denied' : permission;
  return { status, granted, canAskAgain: permission !== 'denied' };
}

export async function requestPermissionsAsync() {
  if (Platform.OS === 'ios' || notificationCenter.channelIds.length > 0) {
    notificationCenter.promptCount += 1;
    notificationCenter.permission = notificationCenter.promptResult;
  }
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(channelId) {
  notificationCenter.channelIds.push(channelId);
}

export async function scheduleNotificationAsync(request) {
  if (request.trigger.type !== 'date') return notificationCenter.showRequest(request);
  if (request.trigger.date <= Date.now()) throw new Error('trigger.date must be in the future');
  notificationCenter.pendingRequests.set(request.identifier, request);
}

export async function getAllScheduledNotificationsAsync() {
  return [...notificationCenter.pendingRequests.values()];
}

export async function cancelScheduledNotificationAsync(identifier) {
  notificationCenter.pendingRequests.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationCenter.pendingRequests.clear();
}

export async function dismissAllNotificationsAsync() {
  notificationCenter.visibleRequests = [];
}

export async function setBadgeCountAsync(count) {
  notificationCenter.badgeCount = count;
}

export function getLastNotificationResponse() {
  return notificationCenter.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationCenter.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  notificationCenter.responseListeners.add(listener);
  return { remove: () => notificationCenter.responseListeners.delete(listener) };
}

export async function dismissNotificationAsync(identifier) {
  notificationCenter.visibleRequests = notificationCenter.visibleRequests.filter(
    (request) => request.identifier !== identifier,
  );
}

export async function getPresentedNotificationsAsync() {
  return notificationCenter.visibleRequests.map((request) => ({ request }));
}
