import { mergeNotices } from '@/notices/mergeNotices';

import { createAlert, createNotices, createRisk, FAILED_CHECK, OK_CHECK } from './replies';

const CACHED = createNotices([createAlert(), createRisk()]);

test('an answered check replaces the cached notices', () => {
  expect(mergeNotices(CACHED, createNotices()).notices).toEqual([]);
});

test('an unanswered check keeps the cached notices of its type alone', () => {
  const received = createNotices([], { alert: FAILED_CHECK });

  expect(mergeNotices(CACHED, received).notices).toEqual([createAlert()]);
});

test('an unanswered check stays failed, with the time of the cached answer', () => {
  const received = createNotices([], { alert: FAILED_CHECK });

  expect(mergeNotices(CACHED, received).checks.alert).toEqual({ ...OK_CHECK, status: 'failed' });
});
