import {createToggleSender} from './toggleSender';

function setValues(values, sendValue) {
  const {pendingValues, setValue} = createToggleSender();
  const completion = Promise.all(
    values.map(value => setValue('like', value, sendValue)),
  );
  return {pendingValues, completion};
}

test('the newest value is pending while only the first is in flight', () => {
  const sendValue = jest.fn(() => new Promise(() => {}));
  const {pendingValues} = setValues([true, false], sendValue);
  expect(pendingValues.getState()).toEqual({like: false});
  expect(sendValue.mock.calls).toEqual([[true]]);
});

test('four fast taps send only the first and the last value', async () => {
  const sendValue = jest.fn().mockResolvedValue();
  await setValues([true, false, true, false], sendValue).completion;
  expect(sendValue.mock.calls).toEqual([[true], [false]]);
});

test('taps that end on the value in flight send nothing more', async () => {
  const sendValue = jest.fn().mockResolvedValue();
  await setValues([true, false, true], sendValue).completion;
  expect(sendValue.mock.calls).toEqual([[true]]);
});

test('a failed request drops the pending value', async () => {
  const sendValue = jest.fn().mockRejectedValue(new Error('Refused'));
  const {pendingValues, completion} = setValues([true], sendValue);
  await expect(completion).rejects.toThrow('Refused');
  expect(pendingValues.getState()).toEqual({});
});
