import { CodeGenerator, type ConfigPlugin, withMainApplication } from "expo/config-plugins";

const PROVIDER = "com.facebook.react.modules.network.OkHttpClientProvider";

// One client for all callers, since two caches must not share a folder.
const KOTLIN = `    val httpClient by lazy {
      ${PROVIDER}.createClientBuilder(this)
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1))
        .build()
    }
    ${PROVIDER}.setOkHttpClientFactory { httpClient }`;

/**
 * React Native gives OkHttp no read timeout and no ping, so an HTTP/2 connection that died in a
 * basement stays in the pool, and every later call times out on it. With HTTP/1.1 a call that times
 * out closes its connection.
 */
const withoutHttp2: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "http-1.1",
      src: mod.modResults.contents,
      newSrc: KOTLIN,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: "//",
    }).contents;
    return mod;
  });

export default withoutHttp2;
