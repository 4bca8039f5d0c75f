// The least of Node-API that runs SQL on expo-sqlite's SQLCipher. Database.ts gives it a shape.
#include <node_api.h>
#include <stdlib.h>
#include "sqlite3.h"

#define ARGUMENTS(count) \
  napi_value args[count]; \
  napi_get_cb_info(env, info, &(size_t){count}, args, NULL, NULL)

static void *pointerIn(napi_env env, napi_value value) {
  void *pointer;
  napi_get_value_external(env, value, &pointer);
  return pointer;
}

// The caller frees it.
static char *textIn(napi_env env, napi_value value, size_t *length) {
  napi_get_value_string_utf8(env, value, NULL, 0, length);
  char *text = malloc(*length + 1);
  napi_get_value_string_utf8(env, value, text, *length + 1, NULL);
  return text;
}

static napi_value fail(napi_env env, sqlite3 *database) {
  napi_throw_error(env, NULL, exsqlite3_errmsg(database));
  return NULL;
}

// open(path)
static napi_value openDatabase(napi_env env, napi_callback_info info) {
  ARGUMENTS(1);
  sqlite3 *database;
  char *path = textIn(env, args[0], &(size_t){0});
  int status = exsqlite3_open(path, &database);
  free(path);
  if (status != SQLITE_OK) return fail(env, database);
  napi_value result;
  napi_create_external(env, database, NULL, NULL, &result);
  return result;
}

// close(database)
static napi_value closeDatabase(napi_env env, napi_callback_info info) {
  ARGUMENTS(1);
  exsqlite3_close(pointerIn(env, args[0]));
  return NULL;
}

// exec(database, script)
static napi_value exec(napi_env env, napi_callback_info info) {
  ARGUMENTS(2);
  sqlite3 *database = pointerIn(env, args[0]);
  char *script = textIn(env, args[1], &(size_t){0});
  int status = exsqlite3_exec(database, script, NULL, NULL, NULL);
  free(script);
  return status == SQLITE_OK ? NULL : fail(env, database);
}

static int bindValue(napi_env env, exsqlite3_stmt *statement, int at, napi_value value) {
  napi_valuetype type;
  napi_typeof(env, value, &type);
  size_t length;
  if (type == napi_string) {
    char *text = textIn(env, value, &length);
    return exsqlite3_bind_text(statement, at, text, length, free);
  }
  if (type == napi_number) {
    double real;
    napi_get_value_double(env, value, &real);
    return exsqlite3_bind_double(statement, at, real);
  }
  if (type == napi_bigint) {
    int64_t integer;
    napi_get_value_bigint_int64(env, value, &integer, &(bool){0});
    return exsqlite3_bind_int64(statement, at, integer);
  }
  void *bytes;
  if (napi_get_typedarray_info(env, value, NULL, &length, &bytes, NULL, NULL) == napi_ok)
    return exsqlite3_bind_blob(statement, at, length ? bytes : "", length, SQLITE_TRANSIENT);
  return exsqlite3_bind_null(statement, at);
}

static napi_value columnValue(napi_env env, exsqlite3_stmt *statement, int at) {
  napi_value value;
  int type = exsqlite3_column_type(statement, at);
  if (type == SQLITE_NULL) napi_get_null(env, &value);
  else if (type == SQLITE_TEXT || type == SQLITE_BLOB) {
    const char *bytes = exsqlite3_column_blob(statement, at);
    int length = exsqlite3_column_bytes(statement, at);
    if (type == SQLITE_TEXT) napi_create_string_utf8(env, length ? bytes : "", length, &value);
    else napi_create_buffer_copy(env, length, length ? bytes : "", NULL, &value);
  } else napi_create_double(env, exsqlite3_column_double(statement, at), &value);
  return value;
}

// run(database, sql, values, refusal) gives the rows. With a refusal, a statement that would write throws it.
static napi_value run(napi_env env, napi_callback_info info) {
  ARGUMENTS(4);
  sqlite3 *database = pointerIn(env, args[0]);
  exsqlite3_stmt *statement;
  char *sql = textIn(env, args[1], &(size_t){0});
  int status = exsqlite3_prepare_v2(database, sql, -1, &statement, NULL);
  free(sql);
  if (status != SQLITE_OK) return fail(env, database);

  napi_valuetype refusal;
  napi_typeof(env, args[3], &refusal);
  if (refusal != napi_undefined && !exsqlite3_stmt_readonly(statement)) {
    exsqlite3_finalize(statement);
    napi_throw(env, args[3]);
    return NULL;
  }

  uint32_t count;
  napi_get_array_length(env, args[2], &count);
  for (uint32_t at = 0; at < count && status == SQLITE_OK; at++) {
    napi_value value;
    napi_get_element(env, args[2], at, &value);
    status = bindValue(env, statement, at + 1, value);
  }

  napi_value rows;
  napi_create_array(env, &rows);
  if (status == SQLITE_OK)
    for (uint32_t index = 0; (status = exsqlite3_step(statement)) == SQLITE_ROW; index++) {
      napi_value row;
      napi_create_object(env, &row);
      for (int at = 0; at < exsqlite3_column_count(statement); at++)
        napi_set_named_property(env, row, exsqlite3_column_name(statement, at), columnValue(env, statement, at));
      napi_set_element(env, rows, index, row);
    }
  if (status != SQLITE_DONE) rows = fail(env, database);
  exsqlite3_finalize(statement);
  return rows;
}

NAPI_MODULE_INIT() {
  napi_property_descriptor functions[] = {
    {.utf8name = "open", .method = openDatabase},
    {.utf8name = "close", .method = closeDatabase},
    {.utf8name = "exec", .method = exec},
    {.utf8name = "run", .method = run},
  };
  napi_define_properties(env, exports, sizeof functions / sizeof *functions, functions);
  return exports;
}
