package app.storagecleaner.desktop

import app.storagecleaner.engine.similar.Decoded
import app.storagecleaner.engine.similar.PictureProblem
import app.storagecleaner.engine.similar.Size
import app.storagecleaner.engine.similar.UndecodableException
import app.storagecleaner.engine.similar.sampleStepFor
import java.awt.AlphaComposite
import java.awt.image.BufferedImage
import java.awt.image.ComponentSampleModel
import java.awt.image.DataBufferByte
import java.io.ByteArrayOutputStream
import java.io.File
import javax.imageio.ImageIO
import javax.imageio.ImageReader
import javax.imageio.ImageTypeSpecifier
import javax.imageio.stream.ImageInputStream

/** The JDK reads others too, but may hold all of such a file in memory. */
private val FORMATS = setOf("jpeg", "png", "bmp")

/** The JDK fills the rest of a cut-off JPEG with grey, and only warns. */
private val CUT_OFF = Regex("premature end|truncated", RegexOption.IGNORE_CASE)

/** Tests set this variable to the folder of its stand-ins. */
private val phoneLikeDecoder = System.getenv("PHONE_LIKE_DECODER")?.let { PhoneLikeDecoder(File(it)) }

/** It closes [input]. */
internal fun decode(input: ImageInputStream, atLeastPixels: Int, needsColours: Boolean): Decoded =
    phoneLikeDecoder?.decode(input.use(::allBytesOf), atLeastPixels)
        ?: decodeWithJdk(input, atLeastPixels, needsColours)

private fun allBytesOf(input: ImageInputStream): ByteArray = ByteArrayOutputStream().apply {
    val block = ByteArray(65_536)
    while (true) write(block, 0, input.read(block).takeIf { it >= 0 } ?: break)
}.toByteArray()

/** `javax.imageio` turns nothing upright. */
internal fun decodeWithJdk(input: ImageInputStream, atLeastPixels: Int, needsColours: Boolean): Decoded = input.use {
    val reader = ImageIO.getImageReaders(input).asSequence().firstOrNull { it.formatName.lowercase() in FORMATS }
        ?: throw UndecodableException(PictureProblem.FORMAT)
    try {
        val isJpeg = reader.formatName.equals("jpeg", ignoreCase = true)
        reader.setInput(if (isJpeg) WithoutColourProfile(input) else input, true, true)
        var isCutOff = false
        reader.addIIOReadWarningListener { _, warning -> isCutOff = isCutOff || CUT_OFF.containsMatchIn(warning) }
        val fullSize = Size(reader.getWidth(0), reader.getHeight(0))
        val step = sampleStepFor(fullSize, atLeastPixels)
        val sampling = reader.defaultReadParam.apply { setSourceSubsampling(step, step, step / 2, step / 2) }
        if (isJpeg && !needsColours) sampling.destinationType = greyTypeOf(reader)
        val image = reader.read(0, sampling)
        val decoded = if (isJpeg &&
            image.raster.numBands in setOf(1, 3)
        ) {
            ofJpeg(image, fullSize)
        } else {
            ofImage(image, fullSize)
        }
        decoded.takeUnless { isCutOff } ?: throw UndecodableException(PictureProblem.DAMAGED)
    } catch (failure: Exception) {
        throw failure as? UndecodableException ?: UndecodableException(PictureProblem.DAMAGED)
    } catch (_: OutOfMemoryError) {
        throw UndecodableException(PictureProblem.TOO_LARGE)
    } finally {
        reader.dispose()
    }
}

private fun ofImage(image: BufferedImage, fullSize: Size): Decoded {
    val argb = BufferedImage(image.width, 1, BufferedImage.TYPE_INT_ARGB)
    val canvas = argb.createGraphics().apply { composite = AlphaComposite.Src }
    return Decoded(Size(image.width, image.height), fullSize, isUpright = false) { y, row ->
        canvas.drawImage(image, 0, -y, null)
        argb.raster.getDataElements(0, 0, image.width, 1, row)
    }
}

/** Grey spares the decoder two channels. */
private fun greyTypeOf(reader: ImageReader): ImageTypeSpecifier? =
    reader.getImageTypes(0).asSequence().firstOrNull { it.numBands == 1 }

private fun ofJpeg(image: BufferedImage, fullSize: Size): Decoded {
    val bytes = (image.raster.dataBuffer as DataBufferByte).data
    val offsets = (image.sampleModel as ComponentSampleModel).bandOffsets
    val size = Size(image.width, image.height)
    if (offsets.size == 1) {
        return Decoded(size, fullSize, isUpright = false) { y, row ->
            for (x in row.indices) row[x] = (255 shl 24) or (bytes[y * row.size + x].toInt() and 255) * 0x010101
        }
    }
    val (red, green, blue) = offsets
    return Decoded(size, fullSize, isUpright = false) { y, row ->
        for (x in row.indices) {
            val at = (y * row.size + x) * 3
            row[x] = (255 shl 24) or (bytes[at + red].toInt() and 255 shl 16) or
                (bytes[at + green].toInt() and 255 shl 8) or (bytes[at + blue].toInt() and 255)
        }
    }
}
