test.each([
  [{ type: 'tag', name: 'bread' }, { tags: ['bread'] }],
  [{ type: 'folder', id: 7 }, { folderId: 7 }],
  [{ type: 'none' }, {}],
  [
    { folderId: 7, tags: ['a', 'b'], flags: ['broken'] },
    { folderId: 7, tags: ['a', 'b'], flags: ['broken'] },
  ],
])('the stored filter %j loads', (filter, loaded) => {
  jest.isolateModules(() => {
    jest.requireActual('@/device/storage/preferences').preferences.set('preferences', JSON.stringify({ filter }));
    expect(jest.requireActual('./preferences').usePreferences.getState().filter).toEqual(loaded);
  });
});
