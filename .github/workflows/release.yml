name: Release

on:
  push:
    tags: ['v*']

permissions:
  contents: read

env:
  EXPO_NO_TELEMETRY: '1'

jobs:
  test:
    runs-on: ubuntu-latest
    container: node:22-bookworm
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4
        with:
          persist-credentials: false
      - name: Check that the tag is the app's version
        run: test "$GITHUB_REF_NAME" = "v$(node --print "require('./package.json').version")"
      - run: .ci/run

  build:
    runs-on: ubuntu-latest
    timeout-minutes: 120
    steps:
      - uses: actions/checkout@v4
        with:
          persist-credentials: false
      - uses: actions/setup-node@v4
        with:
          node-version: 22
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci --ignore-scripts
      - run: npx expo prebuild --platform android --no-install
      - name: Build
        working-directory: android
        run: >-
          ./gradlew :app:assembleRelease --no-daemon
          -PreactNativeArchitectures=arm64-v8a,armeabi-v7a
          "-Dorg.gradle.jvmargs=-Xmx6g -XX:MaxMetaspaceSize=2g"
      - uses: actions/upload-artifact@v4
        with:
          name: debug-signed
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error
          retention-days: 1

  # A job of its own, so that no dependency's code runs where the key is.
  publish:
    needs: [test, build]
    runs-on: ubuntu-latest
    timeout-minutes: 10
    permissions:
      contents: write
    steps:
      - uses: actions/download-artifact@v4
        with:
          name: debug-signed
      - name: Sign with the release key
        env:
          KEYSTORE: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
        run: |
          base64 --decode <<< "${KEYSTORE:?Set the secret ANDROID_KEYSTORE_BASE64}" > "$RUNNER_TEMP/release.p12"
          apksigner=$(find "$ANDROID_HOME/build-tools" -name apksigner | sort --version-sort | tail -n 1)
          apk="tassel-$GITHUB_REF_NAME.apk"
          "$apksigner" sign --ks "$RUNNER_TEMP/release.p12" --ks-pass env:KEYSTORE_PASSWORD --out "$apk" app-release.apk
          "$apksigner" verify --print-certs "$apk"
          sha256sum "$apk" > "$apk.sha256"
      - name: Publish
        env:
          GH_TOKEN: ${{ github.token }}
          GH_REPO: ${{ github.repository }}
        run: gh release create "$GITHUB_REF_NAME" --verify-tag --generate-notes tassel-*.apk tassel-*.sha256
