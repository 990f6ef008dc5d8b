interface FormData {
  /** React Native's file part. The native HTTP client reads the file from `uri`. */
  append(name: string, value: { uri: string; name: string; type: string }): void;
}
