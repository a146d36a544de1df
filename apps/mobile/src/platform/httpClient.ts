import axios, { type AxiosInstance, type AxiosRequestHeaders } from "axios";

export function createHttpClient(baseUrl: string): AxiosInstance {
  const defaultTransforms = [axios.defaults.transformRequest ?? []].flat();
  return axios.create({
    baseURL: baseUrl,
    // React Native's XMLHttpRequest does the compression; Expo's fetch would send the header with a plain body.
    adapter: "xhr",
    transformRequest: [...defaultTransforms, requestNativeCompression],
  });
}

/** React Native gzips a string body that has this header. It runs after axios has serialized the JSON. */
function requestNativeCompression(body: unknown, headers: AxiosRequestHeaders): unknown {
  if (typeof body === "string" && body !== "") headers.set("Content-Encoding", "gzip");
  return body;
}
