declare module '*.wasm' {
  /** Metro copies the file into the build, and gives its address there. */
  const url: string
  export default url
}
