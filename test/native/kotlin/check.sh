#!/usr/bin/env bash
# Parses and lints every Kotlin file, then compiles the framework-free core and runs it on the fixtures.
# Requires kotlinc, ktlint and Gson's jar, at GSON_JAR or where Debian installs it.
set -euo pipefail
cd "$(dirname "$0")/../../.."
gson_jar=${GSON_JAR:-/usr/share/java/gson.jar}
build_directory=$(mktemp -d)
trap 'rm -rf "$build_directory"' EXIT

ktlint 'modules/*/android/src/**/*.kt' 'test/native/**/*.kt'
kotlinc -Werror -language-version 2.1 -classpath "$gson_jar" -include-runtime -d "$build_directory/run.jar" \
  modules/lock-screen/android/src/main/java/app/meniscus/lockscreen/core test/native/kotlin/Main.kt
java -classpath "$build_directory/run.jar:$gson_jar" MainKt test/native/lockScreenFixtures.json
