package app.storagecleaner.desktop

import app.storagecleaner.engine.similar.Decoded
import app.storagecleaner.engine.similar.Grey
import app.storagecleaner.engine.similar.Size
import app.storagecleaner.engine.similar.formats.ByteSource
import app.storagecleaner.engine.similar.formats.PictureHead
import app.storagecleaner.engine.similar.sampleStepFor
import java.io.File
import java.security.MessageDigest
import javax.imageio.stream.MemoryCacheImageInputStream

/**
 * Decodes as Android does where the JDK differs, so that tests show that no verdict depends on the decoder. It applies
 * the orientation that the bytes state, always gives colours, and averages the pixels that the JDK skips.
 *
 * The JDK reads no WebP, HEIC or AVIF. A PNG in [standIns], named after such a file's SHA-256, gives its pixels.
 */
internal class PhoneLikeDecoder(private val standIns: File) {
    /** One at a time, since each is held at several megapixels. */
    @Synchronized
    fun decode(bytes: ByteArray, atLeastPixels: Int): Decoded {
        val hash = MessageDigest.getInstance("SHA-256").digest(bytes).joinToString("") { "%02x".format(it) }
        val readable = standIns.resolve("$hash.png").takeIf(File::exists)?.readBytes() ?: bytes
        val input = MemoryCacheImageInputStream(readable.inputStream())
        val fine = decodeWithJdk(input, maxOf(atLeastPixels, FINE_PIXELS), needsColours = true)
        val step = sampleStepFor(fine.fullSize, atLeastPixels)
        val (width, height) = listOf(fine.fullSize.width, fine.fullSize.height).map { maxOf(1, it / step) }
        val orientation = PictureHead(ByteSource(bytes)).orientation
        val channels = channelsOf(fine).map { it.resized(width, height).upright(orientation) }
        val size = Size(width, height).upright(orientation)
        return Decoded(size, fine.fullSize.upright(orientation), isUpright = true) { y, row ->
            for (x in row.indices) row[x] = channels.fold(0) { pixel, channel -> pixel shl 8 or channel[x, y] }
        }
    }

    /** Alpha, red, green and blue. */
    private fun channelsOf(decoded: Decoded): List<Grey> {
        val channels = List(4) { Grey(decoded.size.width, decoded.size.height) }
        val row = IntArray(decoded.size.width)
        for (y in 0 until decoded.size.height) {
            decoded.readRow(y, row)
            channels.forEachIndexed { nth, channel ->
                for (x in row.indices) channel.bytes[y * row.size + x] = (row[x] shr 24 - 8 * nth).toByte()
            }
        }
        return channels
    }

    private companion object {
        const val FINE_PIXELS = 3_000_000
    }
}
