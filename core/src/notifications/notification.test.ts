import {expect, test} from 'vitest';
import {hasKnownType, notificationSchema} from './notification';

test('a type from a newer server passes the response check', () => {
  expect(notificationSchema.shape.type.safeParse('comment').success).toBe(true);
});

test('only follows and likes are known types', () => {
  const notifications = [{type: 'follow'}, {type: 'comment'}, {type: 'like'}];
  expect(notifications.filter(hasKnownType)).toEqual([
    {type: 'follow'},
    {type: 'like'},
  ]);
});
