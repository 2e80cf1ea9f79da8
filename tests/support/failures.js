/** Makes the next statement that contains sqlFragment fail as on a full disk. */
export function failNextStatement({ connection }, sqlFragment) {
  const spies = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'].map((methodName) => {
    const method = connection[methodName];
    return jest.spyOn(connection, methodName).mockImplementation(async (sql, parameters) => {
      if (!sql.includes(sqlFragment)) return method(sql, parameters);
      spies.forEach((spy) => spy.mockRestore());
      throw new Error('database or disk is full');
    });
  });
}

/** Silences logError for a test that causes a failure on purpose. */
export function silenceWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => {});
}
