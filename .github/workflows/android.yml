# Builds the release APK, signed with a throwaway debug key. This workflow has not been run yet.
name: Android APK

on:
  workflow_dispatch:
  pull_request:
  push:
    branches: [main]

permissions:
  contents: read

jobs:
  apk:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - name: Build
        working-directory: android
        run: ./gradlew assembleRelease -PreactNativeArchitectures=arm64-v8a,armeabi-v7a
      - name: Check that the APK asks for exactly the expected permissions
        run: |
          set -o pipefail
          "$ANDROID_HOME/build-tools/36.0.0/aapt2" dump permissions \
            android/app/build/outputs/apk/release/app-release.apk | .github/check-permissions
      - uses: actions/upload-artifact@v4
        with:
          name: storage-cleaner-apk
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error
