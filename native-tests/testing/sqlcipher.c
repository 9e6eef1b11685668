// Gives Node the few calls that the storage port needs, on the SQLCipher that expo-sqlite ships.
#include <node_api.h>
#include <stdlib.h>
#include "sqlite3.h"

#define ARGUMENTS(count) \
  size_t argc = count;   \
  napi_value argv[count]; \
  napi_get_cb_info(env, info, &argc, argv, NULL, NULL)

static char *text_of(napi_env env, napi_value value, size_t *length) {
  napi_get_value_string_utf8(env, value, NULL, 0, length);
  char *text = malloc(*length + 1);
  napi_get_value_string_utf8(env, value, text, *length + 1, NULL);
  return text;
}

static sqlite3 *database_of(napi_env env, napi_value handle) {
  void *db;
  napi_get_value_external(env, handle, &db);
  return db;
}

static void bind_value(napi_env env, exsqlite3_stmt *statement, int index, napi_value value) {
  napi_valuetype type;
  size_t length;
  napi_typeof(env, value, &type);
  if (type == napi_number) {
    double number;
    napi_get_value_double(env, value, &number);
    if (number == (sqlite3_int64)number) exsqlite3_bind_int64(statement, index, number);
    else exsqlite3_bind_double(statement, index, number);
  } else if (type == napi_string) {
    char *text = text_of(env, value, &length);
    exsqlite3_bind_text(statement, index, text, length, free);
  } else if (type == napi_object) {
    void *bytes;
    napi_get_typedarray_info(env, value, NULL, &length, &bytes, NULL, NULL);
    exsqlite3_bind_blob(statement, index, bytes, length, SQLITE_TRANSIENT);
  }
}

static napi_value column(napi_env env, exsqlite3_stmt *statement, int index) {
  napi_value value;
  int type = exsqlite3_column_type(statement, index);
  if (type == SQLITE_NULL) {
    napi_get_null(env, &value);
  } else if (type == SQLITE_INTEGER || type == SQLITE_FLOAT) {
    napi_create_double(env, exsqlite3_column_double(statement, index), &value);
  } else {
    const char *bytes = exsqlite3_column_blob(statement, index);
    int length = exsqlite3_column_bytes(statement, index);
    if (type == SQLITE_TEXT) napi_create_string_utf8(env, length ? bytes : "", length, &value);
    else napi_create_buffer_copy(env, length, bytes, NULL, &value);
  }
  return value;
}

static napi_value open_database(napi_env env, napi_callback_info info) {
  ARGUMENTS(1);
  size_t length;
  sqlite3 *db;
  napi_value handle;
  char *path = text_of(env, argv[0], &length);
  exsqlite3_open(path, &db);
  free(path);
  napi_create_external(env, db, NULL, NULL, &handle);
  return handle;
}

static napi_value close_database(napi_env env, napi_callback_info info) {
  ARGUMENTS(1);
  exsqlite3_close(database_of(env, argv[0]));
  return NULL;
}

static napi_value exec(napi_env env, napi_callback_info info) {
  ARGUMENTS(2);
  size_t length;
  sqlite3 *db = database_of(env, argv[0]);
  char *sql = text_of(env, argv[1], &length);
  if (exsqlite3_exec(db, sql, NULL, NULL, NULL) != SQLITE_OK) napi_throw_error(env, NULL, exsqlite3_errmsg(db));
  free(sql);
  return NULL;
}

static napi_value all(napi_env env, napi_callback_info info) {
  ARGUMENTS(3);
  size_t length;
  uint32_t count, row_count = 0;
  exsqlite3_stmt *statement;
  napi_value rows, row, param;
  sqlite3 *db = database_of(env, argv[0]);
  char *sql = text_of(env, argv[1], &length);
  int status = exsqlite3_prepare_v2(db, sql, length, &statement, NULL);
  free(sql);
  napi_create_array(env, &rows);
  if (status == SQLITE_OK) {
    napi_get_array_length(env, argv[2], &count);
    for (uint32_t index = 0; index < count; index++) {
      napi_get_element(env, argv[2], index, &param);
      bind_value(env, statement, index + 1, param);
    }
    while ((status = exsqlite3_step(statement)) == SQLITE_ROW) {
      napi_create_object(env, &row);
      for (int index = 0; index < exsqlite3_column_count(statement); index++) {
        napi_set_named_property(env, row, exsqlite3_column_name(statement, index), column(env, statement, index));
      }
      napi_set_element(env, rows, row_count++, row);
    }
  }
  if (status != SQLITE_DONE) napi_throw_error(env, NULL, exsqlite3_errmsg(db));
  exsqlite3_finalize(statement);
  return rows;
}

NAPI_MODULE_INIT() {
  napi_property_descriptor calls[] = {{"open", NULL, open_database}, {"close", NULL, close_database},
                                      {"exec", NULL, exec}, {"all", NULL, all}};
  napi_define_properties(env, exports, 4, calls);
  return exports;
}
