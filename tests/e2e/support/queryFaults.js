// configureDevice runs in the page, so these functions return its source text.

function interceptQueries(device, sqlFragment, getResult) {
  const { openDatabase } = device;
  device.openDatabase = async () => {
    const connection = await openDatabase();
    const getAllAsync = connection.getAllAsync.bind(connection);
    connection.getAllAsync = (sql, ...parameters) =>
      sql.includes(sqlFragment) ? getResult() : getAllAsync(sql, ...parameters);
    return connection;
  };
}

function buildConfigureDevice(sqlFragment, getResult) {
  return `(device) => (${interceptQueries})(device, ${JSON.stringify(sqlFragment)}, ${getResult})`;
}

/** Returns a configureDevice under which each query that contains sqlFragment rejects. */
export function failQueries(sqlFragment) {
  return buildConfigureDevice(sqlFragment, () => Promise.reject(new Error('disk I/O error')));
}

/** Returns a configureDevice under which each query that contains sqlFragment stays pending. */
export function suspendQueries(sqlFragment) {
  return buildConfigureDevice(sqlFragment, () => new Promise(() => {}));
}
